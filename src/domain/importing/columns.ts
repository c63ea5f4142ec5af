import { searchable } from '@/domain/search/matcher';

/** A heading or a cell with no case, accents, spaces or punctuation: " Due_Date " is "duedate". */
export const keyOf = (text: string): string => searchable(text).replace(/\(.*\)|[\s_.:?*"'\u200B\uFEFF-]/g, '');

export const keysOf = (words: string): string[] => words.trim().split(/\s+/).map(keyOf);

/** What people call each column, in the app's five languages. Where a file has two, the earlier name wins. */
export const COLUMNS = {
  title: keysOf(`title task taskname tasktitle tasks todo todos todoitem subject content actionitem item action activity
    chore what summary name başlık görev görevadı görevler yapılacak yapılacaklar iş konu ad
    タイトル タスク タスク名 件名 やること 제목 할일 작업 작업명 업무 标题 任务 任务名称 待办 待办事项 事项 名称 名前 이름
    taskdescription description 内容 내용`),
  date: keysOf(`duedate due dueon dueby dueat datedue deadline date when scheduled day tarih sontarih bitiştarihi
    期限 期日 締切 締め切り 日付 日時 마감 마감일 기한 날짜 截止日期 截止时间 到期日 日期`),
  time: keysOf('duetime time saat 時刻 時間 시간 时间'),
  notes: keysOf(`notes note description details comments comment memo remarks not notlar açıklama
    メモ 備考 詳細 説明 内容 메모 비고 설명 내용 备注 描述 说明`),
  priority: keysOf('priority importance öncelik 優先度 우선순위 중요도 优先级'),
  category: keysOf(`category list listname project section categories kategori liste proje
    カテゴリ カテゴリー リスト 分類 카테고리 분류 목록 分类 类别 清单`),
  repeat: keysOf('repeat repeats recurrence recurring frequency tekrar 繰り返し 반복 重复'),
  steps: keysOf('steps subtasks checklist adımlar altgörevler ステップ サブタスク 단계 하위작업 步骤 子任务'),
  status: keysOf(`done completed complete finished checked status state completedat completeddate datecompleted
    durum tamamlandı bitti 完了 状態 ステータス 완료 완료여부 상태 完成 已完成 是否完成 状态`),
  /** Says nothing about the task. */
  serial: keysOf('id # no number index row taskid sıra 番号 번호 序号'),
};

export const knownColumns = (keys: string[]): number =>
  keys.filter((key) => Object.values(COLUMNS).some((names) => names.includes(key))).length;
