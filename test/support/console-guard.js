// The app reports a recovered failure with console.warn. Tests cause those on purpose.
beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
});

// A test that expects console.error clears the spy.
afterEach(() => {
  const errors = console.error.mock.calls.map((values) => values.join(' ').slice(0, 600));
  console.error.mockClear();
  console.warn.mockClear();
  expect(errors).toEqual([]);
});
