import type {
  ChecklistTemplate,
  Company,
  Invite,
  InviteInput,
  PeopleReply,
  PersonChange,
  Profile,
  Site,
  SiteInput,
  TemplateInput,
  Vehicle,
  VehicleInput,
  WorkRule,
} from '@dayhaul/core';
import type {AxiosRequestConfig} from 'axios';
import {api} from './api';

/** The lists that come with the profile. Each name is also its route. */
export type CompanyList = 'vehicles' | 'templates' | 'sites';

/** The app makes a new thing's id, so saving again after a lost answer makes no twin. */
type WithId<Input> = Input & {id: string};

function putInto(
  list: CompanyList,
): (thing: {id: string}) => AxiosRequestConfig {
  return ({id, ...data}) => ({method: 'PUT', url: `/${list}/${id}`, data});
}

export const {
  useChangePersonMutation,
  useDeleteFromListMutation,
  usePeopleQuery,
  useRenameCompanyMutation,
  useSaveSiteMutation,
  useSaveTemplateMutation,
  useSaveVehicleMutation,
  useSaveWorkRuleMutation,
  useSendInviteMutation,
  useWithdrawInviteMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    saveVehicle: build.mutation<Vehicle, WithId<VehicleInput>>({
      query: putInto('vehicles'),
    }),
    saveTemplate: build.mutation<ChecklistTemplate, WithId<TemplateInput>>({
      query: putInto('templates'),
    }),
    saveSite: build.mutation<Site, WithId<SiteInput>>({
      query: putInto('sites'),
    }),
    deleteFromList: build.mutation<unknown, WithId<{list: CompanyList}>>({
      query: ({list, id}) => ({method: 'DELETE', url: `/${list}/${id}`}),
    }),
    saveWorkRule: build.mutation<WorkRule, WorkRule>({
      query: data => ({method: 'PUT', url: '/work-rule', data}),
    }),
    people: build.query<PeopleReply, void>({
      query: () => ({url: '/people'}),
      providesTags: ['People'],
    }),
    sendInvite: build.mutation<Invite, InviteInput & {id?: string}>({
      query: ({id, ...data}) =>
        id
          ? {method: 'PUT', url: `/invites/${id}`, data}
          : {method: 'POST', url: '/invites', data},
      invalidatesTags: ['People'],
    }),
    withdrawInvite: build.mutation<unknown, string>({
      query: id => ({method: 'DELETE', url: `/invites/${id}`}),
      invalidatesTags: ['People'],
    }),
    renameCompany: build.mutation<Company, {name: string}>({
      query: data => ({method: 'PATCH', url: '/company', data}),
    }),
    changePerson: build.mutation<Profile, WithId<PersonChange>>({
      query: ({id, ...data}) => ({method: 'PATCH', url: `/users/${id}`, data}),
      invalidatesTags: ['People', 'Board'],
    }),
  }),
});
