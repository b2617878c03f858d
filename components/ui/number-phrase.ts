/** A number with the short words beside it: "every 7 days", "around 8 am", "Tue 24 Mar". It has one group. */
export const NUMBER_PHRASE = /((?:(?<=^|\s)[^\s\d·,:]{1,6} )?(?<=^|\s)\d[\d.:]*(?: [^\s\d·]{1,8}(?=\s|$))?)/;
