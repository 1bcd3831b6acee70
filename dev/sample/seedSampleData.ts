import { readdir } from 'node:fs/promises';
import { createSamplePeople, type SamplePeople } from './people';
import { addMember, createProject, type CreatedProject } from './projects';

export type SampleData = CreatedProject & {
  people: SamplePeople;
  /** Addresses that the launcher prints, by label. */
  links: Record<string, string>;
  /** One in-app path for each route, with the person who opens it, for `npm run screenshots`. */
  screens: { name: string; path: string; person: keyof SamplePeople }[];
};

export type SampleSummary = Pick<SampleData, 'links' | 'screens'>;

/** Creates the people and their wedding, then runs each file of `seeds/` in name order. */
export async function seedSampleData(): Promise<SampleData> {
  const people = await createSamplePeople();
  const project = await createProject(people.quan, {
    projectId: 'sample',
    province: 'TP. Hồ Chí Minh',
    receptionTitle: 'Thành hôn',
  });
  await addMember(project.projectId, people.thuha, 'partner', true);
  await addMember(project.projectId, people.binh, 'editor', true);
  await addMember(project.projectId, people.dung, 'editor');

  const sample: SampleData = { ...project, people, links: {}, screens: [] };
  const seedsDirectory = new URL('seeds/', import.meta.url);
  for (const fileName of (await readdir(seedsDirectory)).sort()) {
    const { seedArea } = await import(`./seeds/${fileName}`);
    await seedArea(sample);
  }
  return sample;
}
