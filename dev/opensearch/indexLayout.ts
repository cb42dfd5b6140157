import { readFileSync } from 'node:fs';
import path from 'node:path';
import { kindOf, UNINDEXED } from './mapping';

export interface IndexLayout {
  settings?: object;
  mappings?: object;
}

/**
 * The settings and mappings to make an index with: Wazuh's own when `WAZUH_TEMPLATES` names a
 * folder that holds them, and otherwise our small ones.
 */
export function layoutOf(index: string): IndexLayout {
  const { template, shards, types } = kindOf(index);
  const folder = process.env.WAZUH_TEMPLATES;
  if (folder && template) {
    return JSON.parse(
      readFileSync(path.join(folder, `${template}.json`), 'utf8'),
    ).template;
  }

  const properties = Object.entries(types).map(([field, type]) => [
    field,
    { type },
  ]);
  return {
    settings: {
      'index.number_of_shards': shards,
      'index.number_of_replicas': 0,
    },
    mappings: {
      date_detection: false,
      dynamic_templates: [
        {
          text: { match_mapping_type: 'string', mapping: { type: 'keyword' } },
        },
      ],
      properties: {
        ...Object.fromEntries(properties),
        [UNINDEXED]: { type: 'keyword', index: false, doc_values: false },
      },
    },
  };
}
