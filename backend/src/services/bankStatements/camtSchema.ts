import { day } from '@benchpot/domain/contract/fields';
import * as z from 'zod';

// fast-xml-parser gives an empty element as '', and a repeatable one as an array only if it repeats.
const createElement = <Shape extends z.ZodRawShape>(shape: Shape) =>
  z.preprocess(value => value || undefined, z.object(shape).optional()).optional();

const createList = <Item extends z.ZodType>(item: Item) =>
  z.preprocess(value => [value].flat().filter(Boolean), z.array(item)).default([]);

const text = z.string().optional();
const direction = z.enum(['CRDT', 'DBIT']);
const amount = z.object({ '#text': z.string().regex(/^(\d+(\.\d*)?|\.\d+)$/), Ccy: z.string() });
const dateTime = z
  .string()
  .transform(value => value.slice(0, 10))
  .pipe(day)
  .optional();
const date = createElement({ Dt: dateTime, DtTm: dateTime });
// Version 02 has the name directly in the party; from version 07 it is inside `Pty`.
const party = createElement({ Nm: text, Pty: createElement({ Nm: text }) });
const account = createElement({
  Id: createElement({ IBAN: text, Othr: createElement({ Id: text }) }),
});

const detail = z.object({
  Amt: amount.optional(),
  AmtDtls: createElement({ TxAmt: createElement({ Amt: amount }) }),
  CdtDbtInd: direction.optional(),
  RltdPties: createElement({ Dbtr: party, DbtrAcct: account, Cdtr: party, CdtrAcct: account }),
  RmtInf: createElement({
    Ustrd: createList(z.string()),
    Strd: createList(
      z.object({ CdtrRefInf: createElement({ Ref: text }), AddtlRmtInf: createList(z.string()) }),
    ),
  }),
  Refs: createElement({ EndToEndId: text }),
  AddtlTxInf: text,
});
export type CamtDetail = z.infer<typeof detail>;

export const camtEntry = z.object({
  Amt: amount,
  CdtDbtInd: direction,
  RvslInd: text,
  Sts: z.union([z.string(), z.object({ Cd: text }).transform(status => status.Cd)]),
  BookgDt: date,
  ValDt: date,
  AcctSvcrRef: text,
  NtryDtls: createList(z.object({ TxDtls: createList(detail) })),
  AddtlNtryInf: text,
});
export type CamtEntry = z.infer<typeof camtEntry>;

const reports = createList(z.object({ Ntry: createList(z.string()) }));

/** A statement (CAMT.053) or an account report (CAMT.052), reduced to the XML of its entries. */
export const camtDocument = z
  .object({
    Document: z.union([
      z
        .object({ BkToCstmrStmt: z.object({ Stmt: reports }) })
        .transform(root => root.BkToCstmrStmt.Stmt),
      z
        .object({ BkToCstmrAcctRpt: z.object({ Rpt: reports }) })
        .transform(root => root.BkToCstmrAcctRpt.Rpt),
    ]),
  })
  .transform(({ Document }) => Document.flatMap(report => report.Ntry));
