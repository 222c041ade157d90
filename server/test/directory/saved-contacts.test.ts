import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { Facility } from '../../src/directory/facility.entity.js';
import { SavedContact } from '../../src/directory/saved-contact.entity.js';
import { MAX_CONTACT_COUNT } from '../../src/directory/saved-contacts.service.js';
import { createFacility } from '../factories/facilities.js';
import { createUser } from '../factories/users.js';
import { clock, createClient, getManager, useTestServer } from '../support/test-server.js';

useTestServer();

async function createSavedContact() {
  const user = await createUser();
  const client = createClient(user);
  const facility = await createFacility();
  const path = `/saved-contacts/${facility.id}`;
  await client.put(path).send({ note: 'Call before noon' });
  return { user, client, facility, path };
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

    expect((await client.get('/saved-contacts')).body.items).toEqual([]);
  });

  it("neither shows nor removes another user's contact", async () => {
    const { client, path } = await createSavedContact();
    const otherClient = createClient(await createUser());

    await otherClient.delete(path);

    expect((await otherClient.get('/saved-contacts')).body.items).toEqual([]);
    expect((await client.get('/saved-contacts')).body.items).toMatchObject([{ note: 'Call before noon' }]);
  });

  it('refuses an unknown facility', async () => {
    const response = await createClient(await createUser())
      .put(`/saved-contacts/${randomUUID()}`)
      .send({});

    expect(response.status).toBe(404);
  });

  it('orders contacts by facility name', async () => {
    const { client } = await createSavedContact();
    await client.put(`/saved-contacts/${(await createFacility({ name: 'Anhinga House' })).id}`).send({});

    const response = await client.get('/saved-contacts');

    expect(response.body.items).toMatchObject([
      { facility: { name: 'Anhinga House' } },
      { facility: { name: 'Test Facility' } },
    ]);
  });

  it('refuses a new contact at the limit, and still updates a note', async () => {
    const { user, client, facility, path } = await createSavedContact();
    const copies = Array.from({ length: MAX_CONTACT_COUNT - 1 }, () => ({
      ...facility,
      id: randomUUID(),
      ahcaFileNumber: randomUUID(),
    }));
    await getManager().insert(Facility, copies);
    await getManager().insert(
      SavedContact,
      copies.map(({ id }) => ({ userId: user.id, facilityId: id, note: '', createdAt: clock.getNow() })),
    );

    const createResponse = await client.put(`/saved-contacts/${(await createFacility()).id}`).send({});
    const updateResponse = await client.put(path).send({ note: 'Ask for Ana' });

    expect(createResponse.body).toMatchObject({ status: 409, code: 'too_many_contacts' });
    expect(updateResponse.status).toBe(200);
  });
});
