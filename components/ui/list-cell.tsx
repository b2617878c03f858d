/** FlatList's own cell serves on a phone, which reports a cell's moves. See the web twin. */
export const ListCell = undefined;
