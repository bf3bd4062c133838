import { resolve } from 'node:path';
import { Command } from 'commander';
import { publishCatalogue } from '../catalogue/repository';
import { openDatabase, type Database } from '../db/database';
import {
  findExtras,
  removeExtras,
  replaceExtras,
  type NewExtras,
  type StoredExtras,
} from '../extras/repository';
import { placeRefOf, readCatalogue } from './catalogueFile';
import { readExtras } from './extrasFile';
import { counted } from './problems';

const SHIPPED_CATALOGUE = resolve(__dirname, '../../assets/venues.json');

const env: Record<string, string | undefined> = process.env;

/** npm runs a script in the project's root, but an editor types paths from the folder that they are in. */
const typedPath = (path: string): string => resolve(env.INIT_CWD ?? '', path);

async function withDatabase<T>(work: (db: Database) => Promise<T>): Promise<T> {
  const url = env.DATABASE_URL?.trim();
  if (!url || !/^postgres(ql)?:\/\//.test(url)) {
    throw new Error("Set DATABASE_URL to the address of the server's database: postgres://user@host/name");
  }
  const db = await openDatabase(url);
  return work(db).finally(() => db.destroy());
}

function summary({ photos, rating, reviews }: NewExtras | StoredExtras): string {
  const stars = rating ? `a rating of ${rating.value}` : 'no rating';
  return `${counted(photos.length, 'photo')}, ${stars} and ${counted(reviews.length, 'review')}`;
}

const program = new Command('npm run content --')
  .description("Kiteday's tool for editors. The manual is docs/editing.md.")
  .showHelpAfterError();

program
  .command('check')
  .description('list every problem in a catalogue')
  .argument('[file]', 'the catalogue', typedPath, SHIPPED_CATALOGUE)
  .action(async (file: string) => {
    const { version, venues } = await readCatalogue(file);
    const withHours = venues.filter(({ hours }) => hours.length).length;
    console.log(
      `No problems. Version ${version} has ${counted(venues.length, 'venue')}, ${withHours} with hours.`,
    );
  });

program
  .command('publish')
  .description('check a catalogue, then hand it to the running servers')
  .argument('[file]', 'the catalogue', typedPath, SHIPPED_CATALOGUE)
  .action(async (file: string) => {
    const catalogue = await readCatalogue(file);
    const { version } = catalogue;
    if (!(await withDatabase((db) => publishCatalogue(db, catalogue, Date.now())))) {
      throw new Error(`Version ${version} or a later one is already published. Raise "version" in ${file}`);
    }
    console.log(`Published version ${version}. Phones with an earlier one get it when they next refresh.`);
  });

const extras = program
  .command('extras')
  .description("import, replace or remove a venue's photos, rating and reviews")
  .option('--catalogue <file>', 'the catalogue that lists the venue', typedPath, SHIPPED_CATALOGUE);

async function findPlaceRef(venueId: string): Promise<string> {
  return placeRefOf(await readCatalogue(extras.opts<{ catalogue: string }>().catalogue), venueId);
}

extras
  .command('import')
  .description("store a venue's photos, rating and reviews")
  .argument('<venue>', "the venue's id")
  .argument('<file>', 'a JSON file that lists them', typedPath)
  .option('--replace', 'discard all that the venue has now')
  .action(async (venueId: string, file: string, { replace }: { replace?: boolean }) => {
    const placeRef = await findPlaceRef(venueId);
    const now = Date.now();
    const imported = await readExtras(file, now);
    await withDatabase(async (db) => {
      const stored = await findExtras(db, placeRef);
      if (stored && !replace) {
        throw new Error(`${venueId} already has ${summary(stored)}. Add --replace to discard them`);
      }
      await replaceExtras(db, placeRef, imported, now);
    });
    console.log(`${venueId} now has ${summary(imported)}.`);
  });

extras
  .command('remove')
  .description("delete a venue's photos, rating and reviews")
  .argument('<venue>', "the venue's id")
  .action(async (venueId: string) => {
    const placeRef = await findPlaceRef(venueId);
    const removed = await withDatabase((db) => removeExtras(db, placeRef));
    console.log(`${venueId} ${removed ? 'now has' : 'had'} no photos, rating or reviews.`);
  });

program.parseAsync().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
