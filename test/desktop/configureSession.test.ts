import { configureSession } from '@desktop/main/configureSession';

function createSession() {
  const session = {
    setPermissionCheckHandler: handler => (session.checkPermission = handler),
    setPermissionRequestHandler: handler => (session.requestPermission = handler),
    setDisplayMediaRequestHandler: handler => (session.requestDisplayMedia = handler),
  };
  configureSession(session);
  return session;
}

test.each([
  ['media', ['audio'], true],
  ['media', ['audio', 'video'], false],
  ['display-capture', ['audio', 'video'], true],
  ['geolocation', undefined, false],
])('a %s request for %j is answered with %s', (permission, mediaTypes, expected) => {
  const respond = jest.fn();

  createSession().requestPermission(null, permission, respond, { mediaTypes });

  expect(respond).toHaveBeenCalledWith(expected);
});

test.each([
  ['audio', true],
  ['video', false],
])('a check for %s devices is answered with %s', (mediaType, expected) => {
  expect(createSession().checkPermission(null, 'media', '', { mediaType })).toBe(expected);
});

test('a display stream is the loopback with the video of the requesting frame', () => {
  const [frame, respond] = [{}, jest.fn()];

  createSession().requestDisplayMedia({ frame }, respond);

  expect(respond).toHaveBeenCalledWith({ video: frame, audio: 'loopback' });
});

test('a display request from a destroyed frame is denied', () => {
  const respond = jest.fn();

  createSession().requestDisplayMedia({ frame: null }, respond);

  expect(respond).toHaveBeenCalledWith(null);
});
