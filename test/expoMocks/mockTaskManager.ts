import { phone } from './mockPhone';

export const taskManagerModule = {
  defineTask: (name, executor) => phone.taskExecutors.set(name, executor),
  isTaskRegisteredAsync: async (name) => phone.registeredTasks.has(name),
  getTaskOptionsAsync: async (name) => phone.registeredTasks.get(name) ?? null,
  async unregisterTaskAsync(name) {
    if (!phone.registeredTasks.delete(name)) throw new Error(`task ${name} is not registered`);
  },
};

export function registerTask(name, options) {
  phone.registeredTasks.set(name, options);
  phone.registrationCount += 1;
}

/** Delivers an event. As on a phone, an event for an undefined task unregisters the task. */
export async function executeTask(name, { data = {}, error = null }) {
  if (!phone.registeredTasks.has(name)) throw new Error(`task ${name} is not registered`);
  const executor = phone.taskExecutors.get(name);
  if (executor) await executor({ data, error });
  else phone.registeredTasks.delete(name);
}
