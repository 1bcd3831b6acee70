import { createAccount, type Account } from './accounts';

/** Each key is also the account's id and username; its email is `<key>@haiho.example`. */
const PEOPLE = {
  quan: { displayName: 'Nguyễn Minh Quân', birthDate: '1996-04-12' }, // The groom and project owner.
  thuha: { displayName: 'Lê Thu Hà', birthDate: '1998-09-03' }, // The bride.
  binh: { displayName: 'Trần Thị Bình', birthDate: '1969-02-20' }, // The groom's mother.
  dung: { displayName: 'Phạm Thị Dung', birthDate: '1972-06-15' }, // The bride's mother.
  yen: { displayName: 'Dương Hải Yến', birthDate: '1997-12-01' },
  bao: { displayName: 'Hồ Gia Bảo', birthDate: '1995-07-27' },
  chau: { displayName: 'Ngô Bảo Châu', birthDate: '1999-03-08' },
  dat: { displayName: 'Bùi Tiến Đạt', birthDate: '1994-10-19' },
  oanh: { displayName: 'Lâm Kim Oanh', birthDate: '1990-01-25' }, // Runs vendor Pages.
  kiemduyet: { displayName: 'Võ Thanh Tâm', birthDate: '1988-05-05', isModerator: true },
};

export type SamplePeople = Record<keyof typeof PEOPLE, Account>;

export async function createSamplePeople(): Promise<SamplePeople> {
  const accounts = await Promise.all(
    Object.entries(PEOPLE).map(([id, person]) => createAccount({ id, ...person })),
  );
  return Object.fromEntries(accounts.map(account => [account.id, account])) as SamplePeople;
}
