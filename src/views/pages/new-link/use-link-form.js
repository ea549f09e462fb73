import { zodResolver } from '@hookform/resolvers/zod'
import { nanoid } from '@reduxjs/toolkit'
import dayjs from 'dayjs'
import { useEffect, useState } from 'react'
import { useForm } from 'react-hook-form'
import { useDispatch, useSelector } from 'react-redux'
import { z } from 'zod'

import { linksActions, selectCreation, selectLinkDraft } from '@core/links'
import { endOfLocalDay, newLink } from '@rules/link'

// Nothing but listening is allowed until the owner says so.
const BLANK = {
  label: '',
  scope: 'project',
  songId: null,
  canComment: false,
  canApprove: false,
  canDownload: false,
  expiresAt: '',
  password: ''
}

function toFields ({ songId, expiresAt: day, password, ...rest }) {
  return {
    ...rest,
    songId: rest.scope === 'song' ? songId : null,
    expiresAt: dayjs(day).isValid() ? endOfLocalDay(day) : day || null,
    password: password || null
  }
}

const resolver = zodResolver(z.preprocess(toFields, newLink))

/** The New link form. `problem` is a failure that belongs to no field, and `linkId` is set once the link is made. */
export function useLinkForm (projectId) {
  const dispatch = useDispatch()
  const draft = useSelector(state => selectLinkDraft(state, projectId))
  const [clientId] = useState(() => draft?.clientId ?? nanoid())
  const { isBusy, linkId, message, fields: refused } = useSelector(state => selectCreation(state, clientId))
  const form = useForm({ resolver, defaultValues: draft?.values ?? BLANK })
  const { subscribe, setError, handleSubmit, formState: { errors } } = form

  useEffect(() => subscribe({
    formState: { values: true },
    callback: ({ values }) => dispatch(linksActions.draftChanged({ projectId, draft: { clientId, values: { ...values } } }))
  }), [subscribe, dispatch, projectId, clientId])

  useEffect(() => {
    for (const [name, text] of Object.entries(refused ?? {})) setError(name, { message: text })
  }, [refused, setError])

  const create = handleSubmit(fields => dispatch(linksActions.create({ projectId, clientId, fields })))
  const hasErrors = Object.keys(errors).length > 0

  return {
    form,
    isBusy,
    linkId,
    problem: hasErrors ? 'Check the marked fields above.' : !refused && message,
    submit: () => isBusy || create()
  }
}
