/** The system under test. The bundle holds its own React Native, so this is all of it that Jest needs. */
export const Platform: { OS: 'android' | 'ios' } = { OS: globalThis.platform };
