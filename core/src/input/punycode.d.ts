declare module 'punycode.js' {
  const punycode: Record<'toASCII' | 'toUnicode', (address: string) => string>;
  export default punycode;
}
