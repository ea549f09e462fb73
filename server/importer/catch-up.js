import { desc, eq } from 'drizzle-orm'
import { execaNode } from 'execa'
import { projects, songs, versions } from '../catalog/tables.js'
import { isUnplaced } from '../line-up/stored.js'

const PROGRAM = new URL('./catch-up-program.js', import.meta.url)

/** Those with a version that was stored before versions had offsets. */
export function listProjectsBehind (data) {
  return data.db.selectDistinct({ id: projects.id, type: projects.type, updatedAt: projects.updatedAt }).from(versions)
    .innerJoin(songs, eq(songs.id, versions.songId))
    .innerJoin(projects, eq(projects.id, songs.projectId))
    .where(isUnplaced)
    .orderBy(desc(projects.updatedAt))
    .all()
}

/** Once the backend listens, brings such projects up to date in a process of its own, so that no request waits for it. */
export async function catchUp (app) {
  let program

  app.addHook('onListen', async () => {
    if (listProjectsBehind(app.data).length === 0) return
    program = execaNode(PROGRAM, [app.data.dataDir], { nodeOptions: [], reject: false })
    program.then(({ exitCode, stderr }) => exitCode && app.log.error(`Not every stored version could be brought up to date. ${stderr}`))
  })

  app.addHook('onClose', async () => {
    program?.kill()
    await program
  })
}
