import { electronicFormatIBAN, isValidIBAN } from 'ibantools';
import { optionalText, problem } from './fields';

export const bankDetails = {
  accountHolder: optionalText(70),
  iban: optionalText(50)
    .transform(typed => typed && electronicFormatIBAN(typed.replace(/\s/g, '')))
    .refine(iban => iban === null || isValidIBAN(iban), problem('ibanInvalid')),
};

export const holderGoesWithIban = [
  (details: { accountHolder: string | null; iban: string | null }) =>
    !details.iban || !!details.accountHolder,
  { path: ['accountHolder'] as PropertyKey[], ...problem('holderMissing') },
] as const;
