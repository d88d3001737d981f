import type { Route } from './route';

export function createSheetRoutes(): Route[] {
  return [
    {
      method: 'GET',
      path: /^\/sheet$/,
      async handle({ request }) {
        const isLetter = new URL(request.url).searchParams.get('paper') === 'letter';
        const { default: url } = await (isLetter
          ? import('../samples/sheet-letter.pdf')
          : import('../samples/sheet-a4.pdf'));
        return fetch(url);
      },
    },
  ];
}
