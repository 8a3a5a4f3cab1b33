import axios from 'axios';

/** Each test says in `globalThis.server` what the server answers. Any other call finds no network. */
axios.defaults.adapter = async (config) => {
  const route = `${config.method.toUpperCase()} ${config.url.replace('/api/v1', '')}`;
  const request = { route, headers: config.headers, body: JSON.parse(config.data ?? 'null') };
  globalThis.requests.push(request);
  const data = await globalThis.server[route](request);
  return { status: data.error ? 400 : 200, data, headers: {}, config };
};

globalThis.WebSocket = class {
  close = () => undefined;
};
