// ISO 11649: "RF", two check digits, then up to 21 letters and digits.

const remainderOf = (text: string) =>
  [...text].reduce((remainder, sign) => Number(`${remainder}${parseInt(sign, 36)}`) % 97, 0);

export const toCreditorReference = (body: string) =>
  `RF${String(98 - remainderOf(`${body}RF00`)).padStart(2, '0')}${body}`;

/** References and IBANs are both printed in groups of four. */
export const inGroupsOfFour = (text: string) => text.replace(/(.{4})(?=.)/g, '$1 ');
