/* eslint-env browser */
// Inlined into the page, and runs in the follower's browser.
const REFRESH_INTERVAL_MS = 5000;
const REQUEST_TIMEOUT_MS = 15000;

const fetchMainElement = async () => {
  const controller = new AbortController();
  setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  const response = await fetch(location.href, { signal: controller.signal });
  const main = new DOMParser()
    .parseFromString(await response.text(), 'text/html')
    .getElementById('ride');
  if (!main) {
    throw new Error(`response with status ${response.status} has no #ride`);
  }
  return main;
};

const refreshPage = async () => {
  const offlineNotice = document.getElementById('offline');
  try {
    document.getElementById('ride').replaceWith(await fetchMainElement());
    offlineNotice.hidden = true;
  } catch {
    offlineNotice.hidden = false;
  }
  if (!document.getElementById('ended')) {
    setTimeout(refreshPage, REFRESH_INTERVAL_MS);
  }
};

// Not every browser opens a geo: link, so the coordinates can also be pasted.
const copyCoordinates = async ({ target }) => {
  if (target.id === 'copy') {
    await navigator.clipboard.writeText(target.dataset.coordinates);
    target.textContent = target.dataset.confirmation;
  }
};

// On the document, because each refresh replaces the button.
document.addEventListener('click', copyCoordinates);
setTimeout(refreshPage, REFRESH_INTERVAL_MS);
