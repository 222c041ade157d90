import { describe, expect, it } from 'vitest';
import { seedSampleHandbook } from '../../dev/seed/sample-handbook.js';
import { LibraryItem } from '../../src/library/library-item.entity.js';
import { SourcesService } from '../../src/sources/sources.service.js';
import { getApp, getManager, useTestServer } from '../support/test-server.js';

useTestServer();

describe('seedSampleHandbook', () => {
  it('can run twice, and labels every quote as fictional, without an official link', async () => {
    await seedSampleHandbook(getManager());

    await seedSampleHandbook(getManager());

    const items = await getManager().find(LibraryItem);
    const citations = await getApp().get(SourcesService).resolveCitations(items);
    expect(items).toHaveLength(3);
    for (const { label, quote, officialUrl } of citations.flat()) {
      expect(label).toContain('fictional sample');
      expect(quote).not.toBeNull();
      expect(officialUrl).toBeNull();
    }
  });
});
