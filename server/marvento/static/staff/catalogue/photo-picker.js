// Previews chosen photos, and refuses unusable ones before they are sent. The server checks again.

const MEGABYTE = 1024 * 1024;
// The server refuses a request above 64 MB as a whole, which would lose the rest of the form.
const MAX_TOTAL_BYTES = 60 * MEGABYTE;

async function drawPreview(canvas, file) {
  const image = await createImageBitmap(file, { resizeWidth: canvas.width });
  canvas.height = image.height;
  canvas.getContext('2d').drawImage(image, 0, 0);
}

function initializePicker(picker) {
  const input = picker.querySelector('input[type=file]');
  const errorList = picker.querySelector('.photo-errors');
  const maxBytes = Number(picker.dataset.maxBytes);
  const filesByPreview = new Map();

  function findProblem(file) {
    const totalBytes = [...filesByPreview.values()].reduce((sum, { size }) => sum + size, 0);
    if (/\.hei[cf]$/i.test(file.name)) return 'HEIC is not supported; export it as JPEG.';
    if (file.size > maxBytes) return `The file is larger than ${maxBytes / MEGABYTE} MB.`;
    if (totalBytes + file.size > MAX_TOTAL_BYTES) return 'Save the other photos first.';
    return null;
  }

  function showError(file, problem) {
    const message = document.createElement('p');
    message.className = 'field-error';
    message.textContent = `${file.name} wasn’t added. ${problem}`;
    errorList.append(message);
  }

  function updateInput() {
    const transfer = new DataTransfer();
    filesByPreview.forEach((file) => transfer.items.add(file));
    input.files = transfer.files;
  }

  function removePreview(preview) {
    preview.remove();
    filesByPreview.delete(preview);
    updateInput();
  }

  function addPreview(file) {
    if (!input.multiple) {
      [...filesByPreview.keys()].forEach(removePreview);
    }
    const preview = picker.querySelector('template').content.firstElementChild.cloneNode(true);
    preview.querySelector('button').addEventListener('click', () => removePreview(preview));
    input.parentElement.before(preview);
    filesByPreview.set(preview, file);
    drawPreview(preview.querySelector('canvas'), file).catch(() => {
      removePreview(preview);
      showError(file, 'It is damaged, or not a JPEG, PNG or WebP image.');
    });
  }

  input.addEventListener('change', () => {
    errorList.replaceChildren();
    for (const file of [...input.files]) {
      const problem = findProblem(file);
      if (problem) {
        showError(file, problem);
      } else {
        addPreview(file);
      }
    }
    updateInput();
  });
  input.addEventListener('cancel', updateInput);
}

document.querySelectorAll('[data-photo-picker]').forEach(initializePicker);
