export const timeStrings = {
  justNow: '방금 전',
  minutesAgo: (count) => `${count}분 전`,
  hoursAgo: (count) => `${count}시간 전`,
  daysAgo: (count) => `${count}일 전`,
  today: '오늘',
  yesterday: '어제',
  monthDayPattern: 'M월 d일',
  fullDatePattern: 'yy년 M월 d일',
};
