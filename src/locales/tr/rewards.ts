export const rewards = {
  bloomLabel: 'Bugünün çiçeği: {{done}}/{{target}}',
  nameAndStage: '{{name}} · {{stage}}',
  taskDone: 'Eline sağlık!',
  stepDone: 'Küçük bir adım tamam.',
  severalDone: '{{count, number}} iş tamam!',
  bloomFull: 'Çiçeğin tamamen açtı!',
  grew: 'Dostun büyüdü: {{stage}}!',
  reopened: 'Yeniden listende.',
  proud: 'Bu büyük bir işti!',
};
