/** In a browser, expo-localization also works out number formats, which takes a tenth of the app's start. */
export const deviceLanguage = (): string | undefined => navigator.language.split('-')[0];
