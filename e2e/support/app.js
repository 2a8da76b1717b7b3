const { expect } = require('@playwright/test');

const { GATE_QUESTION_PATTERN, solveGateQuestion } = require('../../test/solveGateQuestion');
const { SERVER_URL } = require('./addresses');
const { EXAMPLE_PHOTO_PATH } = require('./serverClient');

/** Opens the app as a new installation, signed in as `account` when one is given. */
async function openApp(page, account, path = '/') {
  // Against a development bundler, a saved file would otherwise reload the page.
  await page.routeWebSocket(/\/(hot|message)/, () => {});
  await page.addInitScript(
    ({ serverUrl, accountId, token }) => {
      window.print = () => {};
      Object.defineProperty(navigator, 'onLine', { get: () => !localStorage.isAirplaneMode });
      if (localStorage.devServerUrl) return;
      localStorage.devServerUrl = serverUrl;
      if (token) Object.assign(localStorage, { accountId, devSessionToken: token });
    },
    { serverUrl: SERVER_URL, accountId: account?.id, token: account?.token },
  );
  await page.goto(path);
}

/** Blocks the server and reports no connection. `page.goto` and `page.reload` still start the app. */
async function setAirplaneMode(page, isEnabled) {
  if (isEnabled) await page.route(`${SERVER_URL}/**`, (route) => route.abort());
  else await page.unroute(`${SERVER_URL}/**`);
  await page.evaluate((isOffline) => {
    localStorage.isAirplaneMode = isOffline ? 'true' : '';
    window.dispatchEvent(new Event(isOffline ? 'offline' : 'online'));
  }, isEnabled);
}

const getButton = (page, name) =>
  page.getByRole('button', { name, exact: typeof name === 'string' });

const pressButton = (page, name) => getButton(page, name).click();

const selectOption = (page, name) => page.getByRole('radio', { name, exact: true }).last().click();

async function solveParentGate(page) {
  const questionText = await page.getByText(GATE_QUESTION_PATTERN).textContent();
  for (const digit of solveGateQuestion(questionText)) await pressButton(page, digit);
  await pressButton(page, 'Check answer');
  await expect(page.getByText('Grown-ups only')).toBeHidden();
}

async function choosePhoto(page, file = EXAMPLE_PHOTO_PATH) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a photo');
  await (await fileChooser).setFiles(file);
}

/** The PDF of the document that the app last printed or shared. */
async function getPrintedPdf(page) {
  const html = await page.locator('#print-frame').getAttribute('srcdoc');
  const printPage = await page.context().newPage();
  await printPage.setContent(html);
  await printPage.evaluate(() => document.fonts.ready);
  const pdf = await printPage.pdf({ preferCSSPageSize: true, printBackground: true });
  await printPage.close();
  return pdf;
}

module.exports = {
  choosePhoto,
  getButton,
  getPrintedPdf,
  openApp,
  pressButton,
  selectOption,
  setAirplaneMode,
  solveParentGate,
};
