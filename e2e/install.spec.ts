import {execFile} from 'node:child_process';
import {mkdtemp, readdir, readFile, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {pathToFileURL} from 'node:url';
import {promisify} from 'node:util';

import {expect, test} from './support/fixtures';
import {startServer, townFiles} from './support/server';

const root = path.resolve(__dirname, '..');

// `npm test` passes its own project's folder down in these.
const env = Object.fromEntries(
  Object.entries(process.env).filter(
    ([name]) => !/^npm_(config_local_prefix|package|lifecycle)/.test(name),
  ),
);
const npm = (cwd: string, ...args: string[]) =>
  promisify(execFile)('npm', args, {
    cwd,
    env: {...env, npm_config_prefer_offline: 'true'},
  });

const sources = {
  'npm pack': async (folder: string) => {
    await npm(root, 'pack', '--pack-destination', folder);
    return `./${(await readdir(folder)).find(name => name.endsWith('.tgz'))}`;
  },
  'a git URL': async () => `git+${pathToFileURL(root)}`,
};

for (const [name, source] of Object.entries(sources)) {
  test(`installed from ${name}, navmap imports a city and serves the API and the preview`, async ({
    page,
    traveller,
  }) => {
    test.skip(
      source === sources['a git URL'] && !env.NAVMAP_TEST_GIT_INSTALL,
      'It installs and builds the whole project again',
    );
    test.setTimeout(480_000);
    const folder = await mkdtemp(path.join(tmpdir(), 'navmap-install-'));
    await writeFile(path.join(folder, 'package.json'), '{}');
    await npm(folder, 'install', await source(folder));

    const {packages} = JSON.parse(
      await readFile(path.join(folder, 'package-lock.json'), 'utf8'),
    );
    expect(Object.keys(packages)).toContain('node_modules/fastify');
    expect(
      Object.keys(packages).filter(installed => /react/.test(installed)),
    ).toEqual([]);

    const server = await startServer(
      await townFiles(),
      {},
      path.join(folder, 'node_modules/.bin/navmap'),
    );
    try {
      const found = await (
        await page.request.get(`${server.url}/places?q=city+library`)
      ).json();
      expect(found.places[0].name).toBe('City Library');
      await traveller.open({url: server.url});
      await expect(
        page.getByRole('button', {name: 'Blind edition'}),
      ).toBeVisible();
    } finally {
      await server.stop();
      await rm(folder, {recursive: true});
    }
  });
}
