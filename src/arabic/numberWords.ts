// Nominative counting forms, indexed by digit.
const UNITS = ['', 'وَاحِدٌ', 'اثْنَانِ', 'ثَلَاثَةٌ', 'أَرْبَعَةٌ', 'خَمْسَةٌ', 'سِتَّةٌ', 'سَبْعَةٌ', 'ثَمَانِيَةٌ', 'تِسْعَةٌ'];
const TENS = ['', '', 'عِشْرُونَ', 'ثَلَاثُونَ', 'أَرْبَعُونَ', 'خَمْسُونَ', 'سِتُّونَ', 'سَبْعُونَ', 'ثَمَانُونَ', 'تِسْعُونَ'];
const HUNDREDS = ['', 'مِئَةٌ', 'مِئَتَانِ', 'ثَلَاثُمِئَةٍ', 'أَرْبَعُمِئَةٍ', 'خَمْسُمِئَةٍ', 'سِتُّمِئَةٍ', 'سَبْعُمِئَةٍ', 'ثَمَانِمِئَةٍ', 'تِسْعُمِئَةٍ'];

/** For three-digit numbers whose tens digit is not 1: the teens have forms of their own. Units come before tens. */
export function numberInWords(number: number): string {
  const words = [HUNDREDS[Math.floor(number / 100)], UNITS[number % 10], TENS[Math.floor(number / 10) % 10]];
  return words.filter(Boolean).join(' وَ');
}

/** Reads digits typed on a Western, Arabic or Persian keypad. Anything else gives NaN. */
export function readNumber(typed: string): number {
  // Both Eastern digit ranges start at a multiple of 16.
  const western = typed.trim().replace(/[\u0660-\u0669\u06F0-\u06F9]/g, (digit) => String(digit.charCodeAt(0) % 16));
  return /^\d+$/.test(western) ? Number(western) : NaN;
}
