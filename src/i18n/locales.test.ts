import { resources } from '.';

function listPlaceholders(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [`${prefix}${key}: ${[...new Set(value.match(/{{\w+}}/g))].sort()}`]
      : listPlaceholders(value, `${prefix}${key}.`),
  );
}

test.each(['hi', 'mr', 'kn'])(
  '%s has the English keys and placeholders',
  language => {
    expect(listPlaceholders(resources[language]).sort()).toEqual(
      listPlaceholders(resources.en).sort(),
    );
  },
);

test.each(['en', 'hi', 'mr', 'kn'])(
  '%s joins every distance to its unit with a no-break space',
  language => {
    expect(JSON.stringify(resources[language])).not.toMatch(/}} (km|किमी|ಕಿಮೀ)/);
  },
);
