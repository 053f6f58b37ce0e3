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
    canvas.style.width = `${Math.min(width, MAX_WIDTH)}px`;
    viewport.scrollTo(
      x * canvas.offsetWidth - viewport.clientWidth / 2,
      y * canvas.offsetHeight - viewport.clientHeight / 2,
    );
  }

  function showPosition() {
    const point = readPoint();
    drawMarker();
    setView(point ?? { x: 0.5, y: 0.5 }, point ? INITIAL_WIDTH_WITH_PIN : viewport.clientWidth);
  }

  canvas.addEventListener('pointerdown', () => {
    dragDistance = 0;
  });
  // A touch screen scrolls the viewport by itself.
  canvas.addEventListener('pointermove', ({ pointerType, buttons, movementX, movementY }) => {
    if (pointerType === 'mouse' && buttons === 1) {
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
  picker.addEventListener('input', drawMarker);
  picker.addEventListener('change', showPosition);

  canvas.querySelector('img').addEventListener('load', showPosition);
  new ResizeObserver(showPosition).observe(viewport, { box: 'border-box' });
}

document.querySelectorAll('[data-map-picker]').forEach(initializePicker);
