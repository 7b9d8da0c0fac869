/** Meta's codes of the languages that a new template can have. A synced one can have any. */
export const TEMPLATE_LANGUAGES =
  'ar bg cs da de el en es fi fr hr hu id it lt lv nb nl pl pt_PT ro ru sk sl sv tr uk zh_CN'.split(
    ' ',
  );

export function getTemplateLanguage(language: string): string {
  return TEMPLATE_LANGUAGES.find((code) => code.split('_')[0] === language) ?? 'en';
}
