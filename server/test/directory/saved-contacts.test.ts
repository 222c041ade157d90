import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import type { SavedContactPage } from '../../src/directory/saved-contacts.schemas.js';
import { createFacility } from '../factories/facilities.js';
import { createUser } from '../factories/users.js';
import { createClient, useTestServer } from '../support/test-server.js';

useTestServer();

async function createSavedContact() {
  const client = createClient(await createUser());
  const facility = await createFacility();
  const path = `/saved-contacts/${facility.id}`;
  await client.put(path).send({ note: 'Call before noon' });
  return { client, facility, path };
}

describe('saved contacts', () => {
  it('lists a contact with its note and facility', async () => {
    const { client, facility } = await createSavedContact();

    const response = await client.get('/saved-contacts');

    expect(response.body.items).toMatchObject([
      { note: 'Call before noon', facility: { id: facility.id, licenseExpires: '2028-06-30' } },
    ]);
  });

  it.each([
    [{ note: 'Ask for Ana' }, 'Ask for Ana'],
    [{ note: '' }, ''],
    [{}, 'Call before noon'],
  ])('updates the one contact when %j is saved again', async (body, expectedNote) => {
    const { client, path } = await createSavedContact();

    await client.put(path).send(body);

    expect((await client.get('/saved-contacts')).body.items).toMatchObject([{ note: expectedNote }]);
  });

  it('removes a contact', async () => {
    const { client, path } = await createSavedContact();

    await client.delete(path);

    expect((await client.get(path)).body).toEqual({ contact: null });
  });

  it("neither shows nor removes another user's contact", async () => {
    const { client, path } = await createSavedContact();
    const otherClient = createClient(await createUser());

    await otherClient.delete(path);

    expect((await otherClient.get(path)).body).toEqual({ contact: null });
    expect((await otherClient.get('/saved-contacts')).body.items).toEqual([]);
    expect((await client.get(path)).body.contact.note).toBe('Call before noon');
  });

  it('refuses an unknown facility', async () => {
    const response = await createClient(await createUser())
      .put(`/saved-contacts/${randomUUID()}`)
      .send({});

    expect(response.status).toBe(404);
  });

  it('pages by facility name', async () => {
    const client = createClient(await createUser());
    const names = Array.from({ length: 31 }, (_, index) => `House ${index + 10}`);
    for (const name of names.toReversed())
      await client.put(`/saved-contacts/${(await createFacility({ name })).id}`).send({});

    const firstPage = (await client.get('/saved-contacts')).body as SavedContactPage;
    const lastPage = (await client.get('/saved-contacts').query({ cursor: firstPage.nextCursor }))
      .body as SavedContactPage;

    expect([...firstPage.items, ...lastPage.items].map(({ facility }) => facility.name)).toEqual(names);
  });
});
