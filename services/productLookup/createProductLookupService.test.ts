import { once } from 'node:events';
import { createServer } from 'node:http';
import { createProductLookupService } from './createProductLookupService';

const barcode = '5012345678900';
const OATS = {
  product_name: 'Rolled oats',
  quantity: '1 kg',
  categories_tags: ['en:plant-based-foods', 'en:cereals'],
};
const HTML_BODY = '<html><body>Unavailable</body></html>';

const servers = [];

async function startServer(handleRequest) {
  const requests = [];
  const server = createServer((request, response) => {
    requests.push(request);
    handleRequest(request, response);
  });
  servers.push(server);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const baseUrl = `http://127.0.0.1:${server.address().port}`;
  const service = createProductLookupService({
    baseUrl,
    userAgent: 'Putby/1.0.0',
  });
  return { server, baseUrl, requests, service };
}

function startServerWithReply(status, body) {
  return startServer((_request, response) => {
    response.statusCode = status;
    response.end(typeof body === 'string' ? body : JSON.stringify(body));
  });
}

async function lookUpWithProduct(product) {
  const { service } = await startServerWithReply(200, { status: 1, product });
  return service.lookUpProduct(barcode);
}

// In Node, axios would otherwise send loopback requests through a configured proxy.
beforeAll(() => {
  jest.replaceProperty(process, 'env', { ...process.env, no_proxy: '*' });
});

afterEach(() => {
  jest.useRealTimers();
  for (const server of servers.splice(0)) {
    server.closeAllConnections();
    server.close();
  }
});

it('maps a found product', async () => {
  expect(await lookUpWithProduct(OATS)).toEqual({
    status: 'found',
    product: {
      barcode,
      name: 'Rolled oats',
      quantityText: '1 kg',
      category: 'cereals',
    },
  });
});

it.each([
  ['Ben &amp; Jerry&#39;s &quot;Cr&egrave;me&quot;', 'Ben & Jerry\'s "Crème"'],
  ['Salt&notes & M&M', 'Salt&notes & M&M'],
])('decodes the name %s as %s', async (name, expected) => {
  const { product } = await lookUpWithProduct({ product_name: name });
  expect(product.name).toBe(expected);
});

it.each([
  [
    { 'energy-kcal_100g': 372, proteins_100g: 13.5, fat_100g: 7 },
    { kcal: 372, proteinGrams: 13.5, fatGrams: 7 },
  ],
  [
    { energy_100g: '1556', fat_100g: '7' },
    { kcal: 372, proteinGrams: null, fatGrams: 7 },
  ],
  // Kilojoules typed into the kcal field.
  [
    { 'energy-kcal_100g': 335, 'energy-kj_100g': 335 },
    { kcal: 80, proteinGrams: null, fatGrams: null },
  ],
  [{ 'energy-kcal_100g': 1556 }, undefined],
  [{ 'energy-kcal_100g': '' }, undefined],
  [{ 'energy-kcal_prepared_100g': 60 }, undefined],
  [[], undefined],
])('maps the nutriments %j', async (nutriments, expectedNutrients) => {
  const { product } = await lookUpWithProduct({ ...OATS, nutriments });
  expect(product.name).toBe('Rolled oats');
  expect(product.nutrients).toEqual(expectedNutrients);
});

it('requests the used fields of any product type, with a User-Agent', async () => {
  const { service, requests, baseUrl } = await startServerWithReply(404, {});
  await service.lookUpProduct(barcode);

  const url = new URL(requests[0].url, baseUrl);
  expect(url.pathname).toBe(`/api/v2/product/${barcode}.json`);
  expect(Object.fromEntries(url.searchParams)).toEqual({
    fields:
      'product_name,product_name_en,generic_name,quantity,categories_tags,product_type,nutriments',
    product_type: 'all',
  });
  expect(requests[0].headers['user-agent']).toBe('Putby/1.0.0');
});

it('follows the redirect for a non-food product', async () => {
  const sibling = await startServerWithReply(200, {
    status: 1,
    product: { product_name: 'Olive soap', product_type: 'beauty' },
  });
  const { service } = await startServer((request, response) => {
    response.writeHead(302, { Location: sibling.baseUrl + request.url }).end();
  });

  expect((await service.lookUpProduct(barcode)).product).toMatchObject({
    name: 'Olive soap',
    category: 'open-beauty-facts',
  });
});

it.each(['product_name_en', 'generic_name'])(
  'uses %s when product_name is empty',
  async field => {
    const result = await lookUpWithProduct({
      product_name: ' ',
      [field]: 'Oats',
    });
    expect(result.product.name).toBe('Oats');
  },
);

it('keeps the other fields when one has the wrong type', async () => {
  const result = await lookUpWithProduct({ ...OATS, quantity: 500 });
  expect(result.product).toMatchObject({
    name: 'Rolled oats',
    quantityText: '',
  });
});

it.each([
  ['notFound', 404, { status: 0, status_verbose: 'product not found' }],
  ['notFound', 200, { status: 0, status_verbose: 'no code or invalid code' }],
  [
    'notFound',
    404,
    {
      status: 0,
      status_verbose: 'product found with a different product type: beauty',
    },
  ],
  ['notFound', 200, { status: 1, product: {} }],
  ['rateLimited', 429, HTML_BODY],
  ['rateLimited', 503, HTML_BODY],
  ['serverError', 500, HTML_BODY],
  ['malformed', 200, HTML_BODY],
  ['malformed', 200, '{"status":1,"prod'],
  ['malformed', 200, { status: 1, product: null }],
])(
  'resolves %s for HTTP %d %j, without a retry',
  async (status, code, body) => {
    const { service, requests } = await startServerWithReply(code, body);
    expect(await service.lookUpProduct(barcode)).toEqual({ status });
    expect(requests).toHaveLength(1);
  },
);

it('resolves offline when the connection drops', async () => {
  const { service, requests } = await startServer(request =>
    request.socket.destroy(),
  );
  expect(await service.lookUpProduct(barcode)).toEqual({ status: 'offline' });
  expect(requests).toHaveLength(1);
});

describe('with a stalled response', () => {
  async function startStalledLookup() {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
    const { service, server } = await startServer(() => {});
    const result = service.lookUpProduct(barcode);
    const [, response] = await once(server, 'request');
    return { result, response };
  }

  it('accepts a reply just before 8 seconds', async () => {
    const { result, response } = await startStalledLookup();
    jest.advanceTimersByTime(7999);
    response.end(JSON.stringify({ status: 1, product: OATS }));
    expect((await result).status).toBe('found');
  });

  it('resolves timeout at 8 seconds', async () => {
    const { result } = await startStalledLookup();
    jest.advanceTimersByTime(8000);
    expect(await result).toEqual({ status: 'timeout' });
  });
});
