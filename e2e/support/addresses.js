const APP_PORT = process.env.E2E_APP_PORT ?? '8090';
const SERVER_PORT = process.env.E2E_SERVER_PORT ?? '4090';

module.exports = {
  APP_PORT,
  SERVER_PORT,
  APP_URL: `http://127.0.0.1:${APP_PORT}`,
  SERVER_URL: `http://127.0.0.1:${SERVER_PORT}`,
};
