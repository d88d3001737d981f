export const spacing = { xs: 4, sm: 8, md: 16, lg: 24, screenMargin: 20 };

export const radii = { sm: 12, md: 16, lg: 24, pill: 999 };

export const sizes = {
  touchTarget: 48,
  button: 60,
  maxContentWidth: 560,
  shortScreenHeight: 640,
};

export const opacity = { pressed: 0.7, disabled: 0.5 };
