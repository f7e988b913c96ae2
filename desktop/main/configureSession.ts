import type { Session } from 'electron';

const ALLOWED_PERMISSIONS = ['media', 'speaker-selection', 'display-capture', 'persistent-storage'];

/** Video means the camera only for `media`: every `display-capture` request has it too. */
function isPermissionAllowed(permission: string, hasVideo: boolean): boolean {
  return ALLOWED_PERMISSIONS.includes(permission) && !(permission === 'media' && hasVideo);
}

/** Grants audio devices, the system's loopback and persistent storage, and nothing else. */
export function configureSession(session: Session): void {
  session.setPermissionCheckHandler((_, permission, __, { mediaType }) =>
    isPermissionAllowed(permission, mediaType === 'video'),
  );
  session.setPermissionRequestHandler((_, permission, respond, details) => {
    const hasVideo = 'mediaTypes' in details && details.mediaTypes?.includes('video') === true;
    respond(isPermissionAllowed(permission, hasVideo));
  });
  // A display stream must have video. Our own frame supplies it, so the screen is never captured.
  session.setDisplayMediaRequestHandler(({ frame }, respond) =>
    respond(frame ? { video: frame, audio: 'loopback' } : null),
  );
}
