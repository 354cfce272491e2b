import { createContext, type ReactElement, type ReactNode, use } from 'react';
import { Calendar, type DateData } from 'react-native-calendars';

import { weekOf } from '@berlina/domain/core/time';

import { calendarTheme } from '@/constants/library-themes';
import { usePalette } from '@/hooks/use-palette';
import { useFormats } from '@/hooks/use-signed-in';

import { Row } from './layout';
import { Text } from './text';

type RenderDay = (day: string) => ReactNode;

// The calendar remounts its days whenever `dayComponent` changes, so the changing part travels by context.
const RenderDayContext = createContext<RenderDay>(() => null);

function GridDay({ date }: { date?: DateData }): ReactNode {
  return date && use(RenderDayContext)(date.dateString);
}

function Weekdays(): ReactElement {
  const formats = useFormats();
  return (
    <Row gap="none">
      {weekOf('2024-01-01').map((day) => (
        <Text key={day} variant="caption" colour="secondary" centred grow maxFontSizeMultiplier={1.2}>
          {formats.day(day, 'weekday')}
        </Text>
      ))}
    </Row>
  );
}

export function MonthGrid({ month, renderDay }: { month: string; renderDay: RenderDay }): ReactElement {
  const palette = usePalette();
  return (
    <RenderDayContext value={renderDay}>
      <Calendar
        // It reads its theme and first month once.
        key={month + palette.surface}
        current={`${month}-15`}
        firstDay={1}
        hideExtraDays
        theme={calendarTheme(palette)}
        customHeader={Weekdays}
        dayComponent={GridDay}
      />
    </RenderDayContext>
  );
}
