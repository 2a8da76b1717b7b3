const { randomUUID } = require('node:crypto');
const { readFileSync } = require('node:fs');
const path = require('node:path');

const { SERVER_URL } = require('./addresses');

/** By NASA, in the public domain. */
const EXAMPLE_PHOTO_PATH = path.join(__dirname, 'astronaut.jpg');

async function sendRequest(method, route, { token, body } = {}) {
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(SERVER_URL + route, {
    method,
    headers: {
      'Idempotency-Key': randomUUID(),
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(isJson && { 'Content-Type': 'application/json' }),
    },
    body: isJson ? JSON.stringify(body) : body,
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${route} answered ${response.status}: ${text}`);
  return text ? JSON.parse(text) : undefined;
}

const createEmail = () => `parent-${randomUUID().slice(0, 8)}@example.com`;

async function getSignInCode(email) {
  return (await sendRequest('GET', `/test-control/code?email=${encodeURIComponent(email)}`)).code;
}

/** Calls a route of the test-only server entry, such as `generator` with `{ mode: 'fail' }`. */
const controlServer = (email, action, fields) =>
  sendRequest('POST', `/test-control/${action}`, { body: { email, ...fields } });

/** A signed-in account, set up through the API. `child: null` leaves it without consent or child. */
async function createAccount({ plan = 'basic', child: childFields = {} } = {}) {
  const email = createEmail();
  await controlServer(email, 'plan', { plan });
  await sendRequest('POST', '/auth/request', { body: { email } });
  const code = await getSignInCode(email);
  const { token, account } = await sendRequest('POST', '/auth/verify', { body: { email, code } });
  const request = (method, route, body) => sendRequest(method, route, { token, body });

  const addChild = ({ name = 'Mia', age = 5, ...fields } = {}) =>
    request('POST', '/children', { name, birthYear: new Date().getUTCFullYear() - age, ...fields });

  if (childFields) await request('PUT', '/consent', { version: 1 });
  const child = childFields && (await addChild(childFields));

  async function uploadPhoto(filePath = EXAMPLE_PHOTO_PATH) {
    const form = new FormData();
    form.append('photo', new Blob([readFileSync(filePath)]));
    return (await request('PUT', '/photos', form)).id;
  }

  /** Resolves once the creation is ready or has failed. */
  async function waitForCreation(id) {
    const creation = await request('GET', `/creations/${id}`);
    if (['ready', 'failed'].includes(creation.status)) return creation;
    await new Promise((resolve) => setTimeout(resolve, 200));
    return waitForCreation(id);
  }

  async function createPhotoPage({ filePath, ...fields } = {}) {
    const photoId = await uploadPhoto(filePath);
    const body = { type: 'photoPage', childId: child.id, photoId, ...fields };
    return waitForCreation((await request('POST', '/creations', body)).id);
  }

  const getBalance = async (name) => (await request('GET', '/account')).balances[name];

  return {
    id: account.id,
    email,
    token,
    child,
    request,
    controlServer: (action, fields) => controlServer(email, action, fields),
    getBalance,
    addChild,
    uploadPhoto,
    waitForCreation,
    createPhotoPage,
  };
}

module.exports = { EXAMPLE_PHOTO_PATH, controlServer, createAccount, createEmail, getSignInCode };
