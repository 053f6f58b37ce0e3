// Fills the form's dates from two clicks on the month, and highlights the days that will change.

const form = document.getElementById('range-form');
const { first_date: firstInput, last_date: lastInput } = form.elements;
const days = document.querySelectorAll('#month .day');
let isChoosingLastDay = false;

function highlightRange() {
  const weekdays = new FormData(form).getAll('weekdays');
  for (const day of days) {
    const isInRange = firstInput.value && firstInput.value <= day.value && day.value <= lastInput.value;
    day.ariaPressed = String(Boolean(isInRange) && weekdays.includes(day.dataset.weekday));
  }
}

function selectDay({ currentTarget: { value } }) {
  const extendsRange = isChoosingLastDay && value >= firstInput.value;
  if (!extendsRange) {
    firstInput.value = value;
  }
  lastInput.value = value;
  isChoosingLastDay = !extendsRange;
  highlightRange();
}

days.forEach((day) => day.addEventListener('click', selectDay));
form.addEventListener('input', highlightRange);
highlightRange();
