// Keeps a pin on the resort map and the latitude and longitude inputs in step.

const INITIAL_WIDTH_WITH_PIN = 2400;
const MAX_WIDTH = 9000;
const MAX_CLICK_DISTANCE = 4;
const COORDINATE_DECIMALS = 6;

function initializePicker(picker) {
  const { west, south, east, north } = JSON.parse(picker.dataset.bounds);
  const [latInput, lngInput] = picker.querySelectorAll('input');
  const viewport = picker.querySelector('.map-viewport');
  const canvas = picker.querySelector('.map-canvas');
  const marker = picker.querySelector('.map-marker');
  let dragDistance = 0;
  let center = { x: 0.5, y: 0.5 };

  /** Returns the typed position as fractions of the map's size, or null if it is off the map. */
  function readPoint() {
    const [lat, lng] = [latInput, lngInput].map(({ value }) => parseFloat(value.replace(',', '.')));
    const point = { x: (lng - west) / (east - west), y: (north - lat) / (north - south) };
    return point.x >= 0 && point.x <= 1 && point.y >= 0 && point.y <= 1 ? point : null;
  }

  function drawMarker() {
    const point = readPoint();
    marker.hidden = !point;
    if (point) {
      marker.style.left = `${point.x * 100}%`;
      marker.style.top = `${point.y * 100}%`;
    }
  }

  function getCenter() {
    return {
      x: (viewport.scrollLeft + viewport.clientWidth / 2) / canvas.offsetWidth,
      y: (viewport.scrollTop + viewport.clientHeight / 2) / canvas.offsetHeight,
    };
  }

  function setView({ x, y }, width) {
    center = { x, y };
    canvas.style.width = `${Math.min(width, MAX_WIDTH)}px`;
    viewport.scrollTo(
      x * canvas.offsetWidth - viewport.clientWidth / 2,
      y * canvas.offsetHeight - viewport.clientHeight / 2,
    );
  }

  function showInitialView() {
    const point = readPoint();
    drawMarker();
    setView(point ?? center, point ? INITIAL_WIDTH_WITH_PIN : 0);
  }

  // A touch screen scrolls the viewport by itself. The capture lets a drag leave the map.
  canvas.addEventListener('pointerdown', ({ pointerType, pointerId, button }) => {
    dragDistance = 0;
    if (pointerType === 'mouse' && button === 0) canvas.setPointerCapture(pointerId);
  });
  // Otherwise the browser scrolls the other way once the pointer is past the edge.
  canvas.addEventListener('mousedown', (event) => event.preventDefault());
  canvas.addEventListener('pointermove', ({ pointerType, pointerId, movementX, movementY }) => {
    if (pointerType === 'mouse' && canvas.hasPointerCapture(pointerId)) {
      dragDistance += Math.hypot(movementX, movementY);
      viewport.scrollBy(-movementX, -movementY);
    }
  });
  canvas.addEventListener('click', ({ clientX, clientY }) => {
    if (dragDistance > MAX_CLICK_DISTANCE) return;
    const { left, top, width, height } = canvas.getBoundingClientRect();
    const lat = north - ((clientY - top) / height) * (north - south);
    const lng = west + ((clientX - left) / width) * (east - west);
    latInput.value = lat.toFixed(COORDINATE_DECIMALS);
    lngInput.value = lng.toFixed(COORDINATE_DECIMALS);
    latInput.dispatchEvent(new Event('input', { bubbles: true }));
  });
  for (const button of picker.querySelectorAll('[data-zoom]')) {
    button.addEventListener('click', () =>
      setView(getCenter(), canvas.offsetWidth * button.dataset.zoom),
    );
  }
  picker.addEventListener('input', ({ isTrusted: isTyped }) => {
    const point = readPoint();
    drawMarker();
    if (isTyped && point) setView(point, canvas.offsetWidth);
  });

  viewport.addEventListener('scroll', () => (center = getCenter()));
  new ResizeObserver(() => setView(center, parseFloat(canvas.style.width))).observe(viewport);

  showInitialView();
  canvas.querySelector('img').addEventListener('load', showInitialView);
}

document.querySelectorAll('[data-map-picker]').forEach(initializePicker);
