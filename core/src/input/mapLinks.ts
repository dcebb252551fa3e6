const NUMBER = String.raw`-?\d{1,3}(?:\.\d+)?`;
/** With no word after it, as there is after house numbers. */
const PAIR = `(${NUMBER}) ?[,~] ?(${NUMBER})(?= *(?:$|[,;&?#/(]))`;

/** Each captures a pin's latitude and longitude. */
const PINS = [
  // Google Maps lists the places looked at before, and the chosen one last.
  `^.*!3d(${NUMBER})!4d(${NUMBER})`,
  `[?&]m?lat=(${NUMBER})&m?l(?:on|ng)=(${NUMBER})`,
  `[?&](?:q|query|coordinate|destination|daddr|to)=(?:loc: ?|ll\\.)?${PAIR}`,
  `/(?:place|search|l)/${PAIR}`,
  // A geo: link that names an address has 0,0 for its position.
  `^geo:(?!0,0(?![\\d.]))${PAIR}`,
].map(pattern => new RegExp(pattern, 'i'));

const MAP_CENTRES = [
  `(?:/@|[?&](?:ll|cp|center|map)=)${PAIR}`,
  `#map=[\\d.]+/(${NUMBER})/(${NUMBER})`,
].map(pattern => new RegExp(pattern, 'i'));

/** The middle of a route, or of a search's results, is no place. */
const NOT_ONE_PLACE = /\/(dir|directions|search)\b/i;
const LONGITUDE_FIRST = /^https?:\/\/[^/]*\b(yandex|2gis)\./i;

/** The link in a text, as a map's Share button writes it after the place's name. */
export function findMapLink(text: string): string | undefined {
  return /\b(?:geo:|https?:\/\/)(?:, |\S)*/i.exec(text)?.[0];
}

/** The coordinates that a link holds, as "latitude, longitude". */
export function coordinatesInLink(link: string): string | undefined {
  const plain = link
    .replace(/%([2-7][\da-f])/gi, (_, hex: string) =>
      String.fromCharCode(parseInt(hex, 16)),
    )
    .replaceAll('+', ' ');
  const pair = [...PINS, ...(NOT_ONE_PLACE.test(plain) ? [] : MAP_CENTRES)]
    .map(pattern => pattern.exec(plain)?.slice(1))
    .find(Boolean);
  return (LONGITUDE_FIRST.test(link) ? pair?.reverse() : pair)?.join(', ');
}
