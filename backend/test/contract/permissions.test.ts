import { endpoints } from '@benchpot/domain/contract';
import { expect, test } from 'vitest';

// The access tests enforce whichever permission an endpoint declares. This checks the declarations.
test('only the listed team writes are open to members who are not admins', () => {
  const entries = endpoints
    .filter(({ endpoint }) => endpoint.access === 'team' && endpoint.method !== 'GET')
    .filter(({ endpoint }) => endpoint.permission !== 'admin')
    .map(({ name, endpoint }) => [name, endpoint.permission]);
  expect(Object.fromEntries(entries)).toEqual({
    'attendance.answer': 'member',
    'attendance.createAbsence': 'member',
    'attendance.deleteAbsence': 'member',
    'bookkeeping.payWithCredit': 'member',
    'duties.setDone': 'member',
    'events.createFeed': 'member',
    'events.revokeFeed': 'member',
    'fines.contest': 'member',
    'fines.give': 'giveFines',
    'members.leave': 'member',
    'notices.markRead': 'member',
    'notices.updatePreferences': 'member',
    'payments.cancel': 'member',
    'payments.claimTransfer': 'member',
    'payments.createLink': 'member',
    'receipts.create': 'addReceipts',
    'receipts.deletePhoto': 'addReceipts',
    'receipts.setPhoto': 'addReceipts',
    'receipts.update': 'addReceipts',
    'receipts.void': 'addReceipts',
  });
});
