import { spawnSync } from 'node:child_process';

const url = process.env.OPENSEARCH_URL;
if (!url) {
  console.error(
    'Set OPENSEARCH_URL to an OpenSearch that holds no Wazuh data and needs no login, such as http://127.0.0.1:9200.',
  );
  process.exit(1);
}

const mapping = process.env.WAZUH_TEMPLATES ? "Wazuh's" : 'our small';
console.log(`Running the indexer suite on ${url}, with ${mapping} mappings.`);

// The files share one cluster, so they take turns. The suite has a variable of its own so that
// `npm test` never reaches a cluster just because OPENSEARCH_URL is set.
const { status } = spawnSync(
  'npx',
  ['jest', '--runInBand', 'test/indexer/suite', ...process.argv.slice(2)],
  { stdio: 'inherit', env: { ...process.env, INDEXER_SUITE_URL: url } },
);
process.exit(status ?? 1);
