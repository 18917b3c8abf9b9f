import { getMacdReading, getRsiReading } from '@/features/ticker/indicators/readings';

test.each([
  [29.9, 'Oversold'],
  [30, 'Neutral'],
  [70, 'Neutral'],
  [70.1, 'Overbought'],
])('an RSI of %p reads %p', (rsi, expected) => {
  expect(getRsiReading(rsi).label).toBe(expected);
});

test.each([
  [0.2, 0.5, 'Momentum building'],
  [-0.2, 0.1, 'Momentum building'],
  [0.5, 0.2, 'Momentum fading'],
  [-0.2, -0.5, 'Momentum weak'],
  [-0.5, -0.2, 'Recovering'],
  [0, 0, 'Steady'],
])('a histogram that moves from %p to %p reads %p', (previous, latest, expected) => {
  expect(getMacdReading(previous, latest).label).toBe(expected);
});
