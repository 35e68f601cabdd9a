import { amountLimit, decimalsOf } from './currencies';
import { findSport, type Sport } from './sports';

const AMOUNTS_IN_EURO_CENTS = {
  late: 250,
  noShow: 1000,
  neverAnswered: 100,
  forgotKit: 300,
  phoneInTeamTalk: 200,
  dissent: 500,
  yellowCard: 500,
  redCard: 1000,
  greenCard: 250,
  nutmegged: 50,
  ownGoal: 300,
  ballOverFence: 100,
  forgotGumShield: 200,
  missedPenalty: 200,
  serveUnderNet: 100,
  rotationFault: 100,
  footFault: 50,
  twoMinutes: 200,
  airBall: 50,
  missedLayup: 100,
  technicalFoul: 500,
  knockOn: 50,
  duck: 200,
  droppedCatch: 100,
  hitForSix: 50,
  doubleFault: 50,
  lostSetToLove: 300,
  racketThrown: 500,
};
export type StarterRuleId = keyof typeof AMOUNTS_IN_EURO_CENTS;

const COMMON_RULE_IDS: StarterRuleId[] = [
  'late',
  'noShow',
  'neverAnswered',
  'forgotKit',
  'phoneInTeamTalk',
  'dissent',
];

const RULE_IDS_BY_SPORT: Record<Sport, StarterRuleId[]> = {
  football: ['yellowCard', 'redCard', 'nutmegged', 'ownGoal', 'ballOverFence'],
  hockey: ['greenCard', 'yellowCard', 'redCard', 'forgotGumShield'],
  volleyball: ['serveUnderNet', 'rotationFault', 'footFault', 'yellowCard'],
  handball: ['twoMinutes', 'redCard', 'missedPenalty'],
  basketball: ['airBall', 'missedLayup', 'technicalFoul'],
  rugby: ['knockOn', 'yellowCard', 'redCard', 'forgotGumShield'],
  cricket: ['duck', 'droppedCatch', 'hitForSix'],
  tennis: ['doubleFault', 'footFault', 'lostSetToLove', 'racketThrown'],
};

// Orders of magnitude, not exchange rates: they keep a suggested amount round and plausible.
const CURRENCIES_BY_UNITS_PER_EURO = {
  4: 'AED BRL ILS MYR PEN PLN QAR RON SAR',
  10: 'CNY DKK HKD MAD NOK SEK',
  20: 'CZK EGP INR MXN PHP THB TRY TWD UAH ZAR',
  100: 'ISK JPY KES LKR PKR RSD RUB',
  400: 'ARS CLP HUF KRW NGN',
  4000: 'COP IDR VND',
};

function convertEuroCents(euroCents: number, currency: string) {
  const entry = Object.entries(CURRENCIES_BY_UNITS_PER_EURO).find(([, currencies]) =>
    currencies.includes(currency),
  );
  const unitsPerEuro = entry ? Number(entry[0]) : 1;
  const minorUnits = Math.ceil((euroCents * unitsPerEuro * 10 ** decimalsOf(currency)) / 100);
  return Math.min(minorUnits, amountLimit(currency));
}

/** Returns the rules that suit every team, then those of `sportName` if it is a known sport. */
export function listStarterRules(sportName: string, currency: string) {
  const sport = findSport(sportName);
  return [...COMMON_RULE_IDS, ...(sport ? RULE_IDS_BY_SPORT[sport] : [])].map(id => ({
    id,
    defaultAmountCents: convertEuroCents(AMOUNTS_IN_EURO_CENTS[id], currency),
  }));
}
