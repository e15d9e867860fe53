import { expect, test } from 'vitest';
import { saveDraft } from '@/services/database/drafts';
import { readSubject } from '@/services/queries/subject';
import { enroll, startField } from '@/testing/field';
import { memberDraftName } from './draftNames';
import { additionDraft } from './memberDraft';
import { listWaitingDrafts, needsAttention } from './waitingDrafts';

test.each([
  ['R-7', true],
  ['', false],
])(
  "a new member's form with the receipt '%s' needs attention once its household has moved away: %s",
  async (receiptNumber, needed) => {
    const { server, phone, supervisor } = await startField();
    const { id } = await enroll(phone);
    await phone.sync();
    const draft = additionDraft(await readSubject(phone, id), '2027-01-06', phone.newId());
    await saveDraft(phone, memberDraftName(draft), {
      ...draft,
      cash: { receiptNumber, amount: '50' },
    });
    await (await supervisor()).moveHousehold(id, server.kebeleIds[1]);
    await phone.sync();
    const [waiting] = await listWaitingDrafts(phone);
    expect([waiting.canResume, needsAttention(waiting)]).toEqual([false, needed]);
  },
);
