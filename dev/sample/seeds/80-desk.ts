import { buildWalkIn } from '../../../src/domain/desk/arrivals';
import { buildCreate } from '../../../src/domain/edits/mutations';
import { seedPastWedding } from '../pastWedding';
import { sendMutations } from '../projects';
import type { SampleData } from '../seedSampleData';

export async function seedArea({ projectId, people, screens }: SampleData): Promise<void> {
  const guestId = 'walk-in';
  const ceremonyId = 'vu-quy';
  const name = 'Lê Thị Nhàn';
  await sendMutations(people.quan, projectId, [
    ...buildWalkIn(guestId, ceremonyId, { name, side: 'bride', headcount: 2 }),
    buildCreate(
      'gifts',
      { guestId, giverName: name, side: 'bride', ceremonyId, amount: 2_000_000 },
      'first-gift',
    ),
  ]);

  const path = `/projects/${projectId}`;
  const pastPath = `/projects/${await seedPastWedding(people.oanh, people.yen)}`;
  screens.push(
    { name: 'Desk', path: `${path}/desk`, person: 'quan' },
    { name: 'RecordGifts', path: `${path}/gift-entry`, person: 'quan' },
    { name: 'EditGift', path: `${path}/gifts/first-gift`, person: 'quan' },
    { name: 'Keepsake', path: pastPath, person: 'oanh' },
    { name: 'DeskArrived', path: `${pastPath}/desk`, person: 'oanh' },
    { name: 'GiftLedger', path: `${pastPath}/gifts`, person: 'oanh' },
    { name: 'GiftLedgerSummary', path: `${pastPath}/gifts?tab=summary`, person: 'oanh' },
  );
}
