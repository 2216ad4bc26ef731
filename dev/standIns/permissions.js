async function getPermissionState(name) {
  return (await navigator.permissions.query({ name })).state;
}

async function checkMediaAccess() {
  return {
    hasCamera: (await getPermissionState('camera')) === 'granted',
    hasMicrophone: (await getPermissionState('microphone')) === 'granted',
  };
}

// A browser prompts only when a device is opened.
async function promptForPermission(name, constraints) {
  if ((await getPermissionState(name)) === 'prompt') {
    const stream = await navigator.mediaDevices
      .getUserMedia(constraints)
      .catch(() => null);
    stream?.getTracks().forEach(track => track.stop());
  }
}

export const permissions = {
  checkMediaAccess,
  async requestMediaAccess() {
    await promptForPermission('camera', { video: true });
    await promptForPermission('microphone', { audio: true });
    return checkMediaAccess();
  },
  openSettings: () =>
    alert(
      'In the preview, allow the camera and microphone in the browser’s site settings.',
    ),
};
