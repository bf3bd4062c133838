/** File names in assets/fonts, by which the app, the widgets and the watch all find them. */
export const LATIN_FONTS = { regular: 'Nunito-Medium', bold: 'Nunito-Bold', number: 'Nunito-ExtraBold' };
export const TAMIL_FONTS = { ...LATIN_FONTS, regular: 'NotoSansTamil-Regular', bold: 'NotoSansTamil-Bold' };
