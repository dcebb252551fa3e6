// These functions are sent to the page, so each must stand alone.

/** Describes each control that is too small and each part that runs off the side. */
export function findLayoutFaults(minTarget: number): string[] {
  const roles =
    'button link tab checkbox radio switch slider menuitem option combobox';
  const controls = [
    'button, a[href], input, textarea, select',
    ...roles.split(' ').map(role => `[role=${role}]`),
  ].join();
  const faults: string[] = [];

  const describe = (element: Element) =>
    `${element.role ?? element.localName} "${(element.ariaLabel ?? element.textContent).slice(0, 40)}"`;

  function visit(element: Element, inCarousel: boolean) {
    const style = getComputedStyle(element);
    if (
      element.matches('[aria-hidden=true], [inert]') ||
      style.display === 'none' ||
      style.visibility === 'hidden'
    ) {
      return;
    }
    const {left, right, width, height} = element.getBoundingClientRect();
    const isControl = element.matches(controls);
    const hasText = [...element.childNodes].some(
      node => node instanceof Text && node.data.trim(),
    );

    if (isControl && Math.round(Math.min(width, height)) < minTarget) {
      faults.push(
        `${describe(element)} is only ${Math.round(width)}x${Math.round(height)}`,
      );
    }
    const spills =
      hasText &&
      style.overflowX === 'visible' &&
      element.scrollWidth > element.clientWidth + 1;
    const offScreen =
      style.display !== 'inline' &&
      (left < -1 || right > window.innerWidth + 1);
    if ((isControl || hasText) && !inCarousel && (spills || offScreen)) {
      faults.push(`${describe(element)} overflows sideways`);
    }
    const scrollsSideways =
      /auto|scroll/.test(style.overflowX) && style.overflowY === 'hidden';
    if (!(element instanceof SVGElement)) {
      [...element.children].forEach(child =>
        visit(child, inCarousel || scrollsSideways),
      );
    }
  }

  visit(document.body, false);
  return faults;
}

/** Resolves once fonts are in and nothing has moved or faded for a moment. Gives up on a spinner. */
export async function settle() {
  const STILL_LOOKS = 3;
  const MOST_LOOKS = 30;
  const look = () =>
    JSON.stringify(
      [...document.body.querySelectorAll('div')]
        .filter(element => element.textContent)
        .map(element => [
          element.getBoundingClientRect(),
          getComputedStyle(element).opacity,
        ]),
    );

  await document.fonts.ready;
  let last = '';
  for (
    let looks = 0, still = 0;
    still < STILL_LOOKS && looks < MOST_LOOKS;
    looks++
  ) {
    await new Promise(resolve =>
      setTimeout(() => requestAnimationFrame(resolve), 50),
    );
    const now = look();
    still = now === last ? still + 1 : 0;
    last = now;
  }
}

/** Does what a phone's text size setting does. A scale of 1 undoes it. */
export function scaleText(scale: number) {
  document.adoptedStyleSheets = [];
  if (scale === 1) {
    return;
  }
  const rules = [
    ...document.querySelectorAll<HTMLElement>(
      '[dir=auto], [dir=auto] span, input, textarea',
    ),
  ].map((element, index) => {
    const {fontFamily, fontSize, lineHeight} = getComputedStyle(element);
    element.dataset.scaled = String(index);
    return fontFamily.includes('Ionicons')
      ? ''
      : `[data-scaled="${index}"] {font-size: calc(${fontSize} * ${scale}) !important; line-height: calc(${lineHeight} * ${scale}) !important}`;
  });
  const sheet = new CSSStyleSheet();
  sheet.replaceSync(rules.join(''));
  document.adoptedStyleSheets = [sheet];
}
