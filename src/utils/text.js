// Letters that Unicode does not decompose into a base letter and a mark.
const BASE_LETTERS = {ł: 'l', đ: 'd', ð: 'd', ı: 'i', ø: 'o', ß: 'ss'};

/** Count as the server does: Unicode code points, after trimming. */
export function countCodePoints(text) {
  return [...text.trim()].length;
}

/** Remove case, accents and punctuation, so that "sao p" finds "São Paulo". */
export function normalizeSearchText(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'‘’.]/g, '')
    .toLowerCase()
    .replace(/[łđðıøß]/g, letter => BASE_LETTERS[letter])
    .replace(/[\s,()/-]+/g, ' ')
    .trim();
}

export function getInitials(name) {
  return name
    .split(/\s+/)
    .map(word => [...word.replace(/^[&"'“‘(-]+/, '')][0])
    .filter(Boolean)
    .slice(0, 2)
    .join('')
    .toUpperCase();
}
