import { useQuery } from '@tanstack/react-query';
import { fetchTodayEarnings } from '../../services/api/driver';
import {
  fetchEarningEntries,
  fetchMonthEarnings,
  fetchOwnBalance,
  fetchOwnStatement,
  fetchWeekEarnings,
} from '../../services/api/earnings';
import { driverKeys } from '../../services/api/queryKeys';
import { usePagedQuery } from '../common/usePagedQuery';
import { useSingleSelection } from '../common/useSelection';

function findSelectedDay({ days, today }, selectedDate) {
  const findDay = (date) => days.find(({ day }) => day === date);
  return findDay(selectedDate) ?? findDay(today) ?? days.at(-1);
}

/** The selected week and its selected day, which defaults to today or to the week's last day. */
export function useWeekEarnings(queryKey, fetchWeek) {
  const [weeksAgo, selectWeek] = useSingleSelection(0);
  const [selectedDate, selectDate] = useSingleSelection(null);
  const query = useQuery({ queryKey: [...queryKey, weeksAgo], queryFn: () => fetchWeek(weeksAgo) });
  const selectedDay = query.data && findSelectedDay(query.data, selectedDate);
  return { query, weeksAgo, selectWeek, selectedDay, selectDate };
}

export function useOwnWeekEarnings() {
  return useWeekEarnings(driverKeys.weekEarnings, fetchWeekEarnings);
}

export function useMonthEarnings() {
  const [monthsAgo, selectMonth] = useSingleSelection(0);
  const query = useQuery({
    queryKey: driverKeys.monthEarnings(monthsAgo),
    queryFn: () => fetchMonthEarnings(monthsAgo),
  });
  return { query, monthsAgo, selectMonth };
}

export function useOwnBalance() {
  return useQuery({ queryKey: driverKeys.balance, queryFn: fetchOwnBalance });
}

export function useOwnStatement() {
  return usePagedQuery(driverKeys.statement, fetchOwnStatement);
}

/** Sends no request while `day` is undefined. */
export function useEarningEntries(day) {
  return usePagedQuery(
    driverKeys.earningEntries(day),
    (cursor) => fetchEarningEntries({ day, cursor }),
    { enabled: Boolean(day) },
  );
}

export function useTodayEarnings() {
  return useQuery({ queryKey: driverKeys.todayEarnings, queryFn: fetchTodayEarnings });
}
