// Adds, moves and removes the photos, menu sections and dishes of a record form.

const form = document.getElementById('record-form');
let addedItemCount = 0;

const ITEM_ACTIONS = {
  'move-back': (item) => findSibling(item, 'previousElementSibling')?.before(item),
  'move-forward': (item) => findSibling(item, 'nextElementSibling')?.after(item),
  remove: (item) => item.remove(),
};

function findSibling(item, direction) {
  return item[direction]?.matches('[data-item]') ? item[direction] : null;
}

function addItem(button) {
  const markup = document.getElementById(button.dataset.template).innerHTML;
  addedItemCount += 1;
  button.insertAdjacentHTML('beforebegin', markup.replaceAll('-NEW-', `-new${addedItemCount}-`));
  button.previousElementSibling.querySelector('input').focus();
}

/** The server orders a list by the index in its field names, such as sections-2-items-0-name. */
function renumberItems() {
  for (const item of form.querySelectorAll('[data-list]')) {
    const { list } = item.dataset;
    const index = [...item.parentElement.children].indexOf(item);
    for (const input of item.querySelectorAll('[name]')) {
      input.name = input.name.replace(new RegExp(`${list}-\\w+`), `${list}-${index}`);
    }
  }
}

form.addEventListener('click', ({ target }) => {
  const button = target.closest('[data-action], [data-template]');
  if (!button) return;
  if (button.dataset.template) {
    addItem(button);
  } else {
    ITEM_ACTIONS[button.dataset.action](button.closest('[data-item]'));
    button.focus();
  }
  // Marks the form as edited, so that leaving the page asks first.
  form.elements.version.dispatchEvent(new Event('input', { bubbles: true }));
});

form.addEventListener('submit', renumberItems);
