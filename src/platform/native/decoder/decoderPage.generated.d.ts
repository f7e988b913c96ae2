/** The complete decoder page. scripts/buildDecoderPage.js writes the module. */
export const DECODER_PAGE_HTML: string;
