/** Each metal's shine and shade, for drawing it. */
export const METALS = {
  gold: ["#F7DF8A", "#C99A2E"],
  paleGold: ["#F8EDC4", "#D3BC7D"],
  softGold: ["#E6D2A0", "#B39A62"],
  antiqueGold: ["#D2B368", "#8A6A26"],
  roseGold: ["#F3CDBB", "#C08A76"],
  whiteGold: ["#F4F1E6", "#BDB9AA"],
  brass: ["#E2C777", "#A5832E"],
  copper: ["#E3A277", "#A25A30"],
  bronze: ["#BE925A", "#6F4C22"],
  silver: ["#F4F5F7", "#A9ADB5"],
  brushedSilver: ["#DDE0E4", "#A6ABB3"],
  platinum: ["#EEEFF0", "#B8B9BC"],
  pewter: ["#B4B7BA", "#75797F"],
  gunmetal: ["#868C94", "#3F444B"],
} as const;

export type Metal = keyof typeof METALS;
