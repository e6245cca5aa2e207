import { Typography } from './Typography';

export function SectionTitle({ children }: { children: string }) {
  return (
    <Typography role="heading" variant="overline" color="textSecondary">
      {children}
    </Typography>
  );
}
