import axios from 'axios';

/** Each test says in `globalThis.server` what the server answers. Any other call finds no network. */
axios.defaults.adapter = async (config) => {
  const route = `${config.method.toUpperCase()} ${config.url.replace('/api/v1', '')}`;
  const request = {
    route,
    headers: config.headers,
    params: config.params,
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
  };
  globalThis.requests.push(request);
  const data = await (globalThis.server[route] ?? globalThis.server[route.replace(/[^/]+$/, '*')])(
    request,
  );
  return { status: data.error ? 400 : 200, data, headers: {}, config };
};

globalThis.WebSocket = class {
  close = () => undefined;
};
