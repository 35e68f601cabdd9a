import { compilePattern } from '../files/keywordPattern';

// The patterns match keywords (see `toKeyword`). An accented letter is optional or left off where
// files that were saved again in another encoding lose it. Lists are in order of preference.

export const DATE_HEADING = compilePattern(`
  dat[eoau] fecha tag$ dag$ paiva tarih ^buchung$ ^day$ ^when$ дата`);

export const BOOKING_DATE_HEADINGS = [
  compilePattern(`
    book buchung verbucht boek bokf bogf post(ing|ed|date) completed finished comptab contab
    ksi.?gow za.{0,2}tov kirjaus`),
  compilePattern('^(date|datum|dato|data|fecha)$'),
  /^(?!.*(valu|valeur|valor|walut|wert|rente|interest|arvo|mandat))/,
  /^/,
];

export const AMOUNT_HEADINGS = [
  compilePattern('^(amount|betrag|bedrag|montant|importe|importo|belopp|bel.?[pb]|kwota)$'),
  compilePattern(`
    amount betrag bedrag montant import[eo] belopp bel.?[pb] kwota stka$ astka objem ^summ?a ^mr(eur)?$
    maara ^valor ^monto umsatz sszeg tutar iznos znesek ^value ^gross ^brutto ^sum$ ^money$
    ^sollhaben$ ^debitcredit$ ^creditdebit$ сумм?а ποσο`),
];

export const CREDIT_HEADINGS = [
  compilePattern(`
    ^[ck]r.?dit creditamount (amount|montant)cr.?dit ^(betrag|umsatz)?haben bedragbij gutschrift
    eingang einnahme deposit inflow received
    (paid|money|amount)in([a-z]{3})?$ ^inn?([a-z]{3})?$ ^incom ^innp.?konto ^bij ontvangen inkomsten
    ^abono ingreso ^haber entra[dt] accredit ^avere ins.?tt indsat indbetal uznani wp.?yw приход`),
];

export const DEBIT_HEADINGS = [
  compilePattern(`
    ^d.?b[ie]t debitamount (amount|montant)d.?bit ^(betrag|umsatz)?soll bedragaf lastschrift
    belastung ausgang ausgabe withdraw outflow
    spent (paid|money|amount)out ^o?ut([a-z]{3})?$ ^outgoing ^expense ^payments?$ ^ut(fra|av)konto
    ^af([a-z]{3})?$ ^afschrijving ^afgeschreven ^uit ^cargo gasto ^debe$ salida saida uscit addebit ^dare uttag h.{0,2}vet
    udbetal obci.{0,2}eni wydatk расход`),
];

/** Numeric columns that are never the booked amount. */
export const OTHER_NUMBER_HEADING = compilePattern(`
  saldo balance solde kontostand egyenleg z.?statek bakiye остаток (?<!after)fee geb.{0,2}hr exchange kurs
  koers cents?$ num[bm]er creditor`);

export const MINOR_UNIT_HEADING = compilePattern('cents?$ centime centavo centesimi pence minor');

export const FOREIGN_CURRENCY_HEADING = compilePattern(`
  origin foreign fremd oorspr urspr local p.?vodn instructed`);

export const FEE_HEADINGS = [/^fee$/];

export const DIRECTION_HEADING = compilePattern(`
  afbij bijaf deb[ie]t[ck]redit [ck]reditdeb[ie]t sollhaben ^(dc|cd|drcr|crdr|sh|inout|sens|sign)$
  direction richtung cdtdbt`);

export const CREDIT_WORD = compilePattern(`
  ^(c|cr|crdt|h|k|i|in|inn|bij|haben|eingang|einnahme|inflow|incoming|income|deposit|received)$
  ^([ck]redito?|gutschrift|bijschrijving(en)?|abono|ingreso|entra[dt]a|avere|bevetel)$`);

export const DEBIT_WORD = compilePattern(`
  ^(d|dr|db|dbit|s|o|out|ut|uit|af|soll|ausgang|ausgabe|outflow|outgoing|expense|withdrawal|sent)$
  ^(deb[ie]to?|belastung|lastschrift|afschrijving(en)?|cargo|gasto|salida|uscita|dare|kiadas)$`);

export const STATUS_HEADINGS = [compilePattern('status ^(state|statut|estado|stato|etat|info)$')];

export const PENDING_WORD = compilePattern(`
  pending vorgemerkt ^offen ausstehend reserv authori[sz] processing inbehandeling attente pendiente
  scheduled upcoming uncleared notbooked nichtgebucht noncontabil ^hold ^onhold ^pdng venter prelim
  ^varaus autorizzat`);

export const CANCELLED_WORD = compilePattern(`
  declined reverted failed cancel rejected denied storniert abgelehnt geweigerd geannuleerd annul
  refus rechaz`);

export const ACCOUNT_HEADING = compilePattern(`
  iban account konto rekening compte cuenta conto rachun proti szamla tilinumero ^number$
  ^counterparty$`);

export const COUNTERPARTY_HEADING = compilePattern(`
  counter tegen gegen partner contrepartie contropart contrapart proti kontrahent beteiligte
  beg.{0,2}nstigter.*pflicht auftraggeber.*(empf|beg) empf.*(auftraggeber|pflicht) nadawca.*odbiorca
  payee.*payer payer.*payee saaja.*maksaja motpart modpart otherparty`);

export const PAYER_HEADINGS = [
  compilePattern(`
    payer zahlungspflicht auftraggeber sender ^from(name)?$ sourcename debtor a[fv]s.?nd[ae]r nadawca
    maksaja ordenante ordinante donneur opdrachtgever remitter`),
];

export const PAYER_ACCOUNT_HEADINGS = [
  compilePattern('payer sender debtor ^from ^frakonto nadawc'),
];

export const PAYEE_HEADINGS = [
  compilePattern(`
    payee empf.{0,2}nger beg.{0,2}nstigt recipient beneficia ^to(name)?$ targetname creditor
    mo[dt]ta[gk] odbiorca saaja begunstigde merchant`),
];

export const NAME_HEADINGS = [
  compilePattern('^(full)?(name|naam|nom|nombre|nome|navn|namn|nimi|nazwa|member|who)$'),
  compilePattern('^(name|naam)(description|omschrijving)$'),
];

/** Columns that describe a party or a transaction without being its name or its message. */
export const METADATA_HEADING = compilePattern(`
  iban bic blz swift bank adres address konto num[bm]er numero code id$ mandat rekening$ mail
  categor kategor`);

export const TEXT_HEADING = compilePattern(`
  desc omschrijving mededeling verwendungszweck ^vwz te(x|ks)t referen kenmerk memo messag meddel
  melding mitteilung beschreibung beskriv libell communication concept causale detail narrat remark
  particular purpose reason notification ^note ^label$ comment motif hist.?ric tytu ^opis zpr.?va pozn.?mk
  viesti viite k.?zlem.?ny aciklama betreff rubrik otsikko forklaring selgitus observacion movimiento
  назначение описание`);

/** The description of a dated row that states a balance. */
export const BALANCE_DESCRIPTION = compilePattern(`
  ^(opening|closing|beginning|starting|ending|previous|initial|final)balance
  ^balance(brought|carried)?forward ^(anfangs|end|schluss|begin|eind|start|tages)saldo
  ^(alter|neuer)?kontostand ^saldo(vortrag|anterior|ini[cz]ial|final|contabile|dodia|$)
  ^(ancien|nouveau)solde ^solde(initial|final|au|precedent) ^(in|inn|ut)g.?ende(saldo|balans)`);

/** A cell of an undated row that states a balance or a total. */
export const SUMMARY_WORD = compilePattern('total totaal ^sum saldo balance solde kontostand');
